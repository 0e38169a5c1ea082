import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Of two that conflict, the later wins. */
export function cn(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues));
}
