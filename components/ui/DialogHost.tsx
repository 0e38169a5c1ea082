import { PortalHost } from '@rn-primitives/portal';
import { useSegments } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from 'react';
import { View } from 'react-native';

import { TouchBlocker } from './TouchBlocker';

interface Host {
  name: string;
  changeOpenCount(delta: number): void;
}

const HostContext = createContext<Host | null>(null);

/**
 * Draws the dialogs of `children` above them. On iOS a modal route covers the root host, so each
 * sheet has its own.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const name = useId();
  const [openCount, setOpenCount] = useState(0);
  // A change of tab leaves the same control under the finger, so the tabs count as one route.
  const segments = useSegments();
  const topRoute = segments[0] === '(tabs)' ? segments[0] : segments.join('/');
  const host = useMemo<Host>(
    () => ({ name, changeOpenCount: (delta) => setOpenCount((count) => count + delta) }),
    [name],
  );
  return (
    <HostContext value={host}>
      {/* Android ignores aria-modal, so TalkBack would otherwise reach what is under a dialog. */}
      <View aria-hidden={openCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost name={name} />
      <TouchBlocker key={`${openCount} ${topRoute}`} />
    </HostContext>
  );
}

/** Counts the calling dialog as open while it is mounted, and returns the name of its host. */
export function useDialogHostName(): string | undefined {
  const host = use(HostContext);
  useEffect(() => {
    host?.changeOpenCount(1);
    return () => host?.changeOpenCount(-1);
  }, [host]);
  return host?.name;
}
