import { useWindowDimensions } from 'react-native';

/** The text size in the phone's settings, as a multiple of the usual one. */
export const useDeviceTextScale = (): number => useWindowDimensions().fontScale;
