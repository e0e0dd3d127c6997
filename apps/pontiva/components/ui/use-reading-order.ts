import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone reads a list's rows in the order in which they show. */
export const useReadingOrder = (_cell: RefObject<View | null>, _index: number): object => ({});
