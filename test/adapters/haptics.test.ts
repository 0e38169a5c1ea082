import { impactAsync } from 'expo-haptics';

import { createHapticsService } from '@/lib/services/expo/haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Rigid: 'rigid' },
}));

test('requests one impact without waiting for it', () => {
  impactAsync.mockReset().mockReturnValue(new Promise(() => {}));

  expect(createHapticsService().playClickFeedback()).toBeUndefined();
  expect(impactAsync.mock.calls).toEqual([['rigid']]);
});

test('handles the rejection of a failed impact', () => {
  const rejection = Promise.reject(new Error('The vibrator is unavailable.'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValue(rejection);

  createHapticsService().playClickFeedback();

  expect(catchSpy).toHaveBeenCalled();
});
