import { screen } from 'expo-router/testing-library';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });

/** The rows of the History list. */
export const queryWalkRows = () => screen.queryAllByRole('button', { name: /^Walk ·/ });
