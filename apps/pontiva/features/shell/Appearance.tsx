import { useMemo, type ContextType, type ReactNode } from 'react';
import { Dimensions, useColorScheme, useWindowDimensions } from 'react-native';
import {
  crampedBelow,
  largestTextScale,
  roomyFrom,
  tabletFrom,
  wideFrom,
} from '@/constants/tokens';
import { RoomContext, SchemeContext, useAppearance } from '@/lib/theme';
import { useDeviceTextScale } from './use-device-text-scale';

/** A phone on its side is as wide as a tablet, but too low for a table under its filters. */
const lowestTablet = 600;

function useRoom(): ContextType<typeof RoomContext> {
  const textScale = Math.min(Math.max(useDeviceTextScale(), 1), largestTextScale);
  const width = useWindowDimensions().width / textScale;
  const screen = Dimensions.get('screen');
  const low = Math.min(screen.width, screen.height) < lowestTablet;
  const [cramped, phone] = [width < crampedBelow, width < (low ? wideFrom : tabletFrom)];
  const [wide, roomy] = [width >= wideFrom, width >= roomyFrom];
  return useMemo(
    () => ({ textScale, cramped, phone, wide, roomy }),
    [textScale, cramped, phone, wide, roomy],
  );
}

/** Hands down the colour scheme, the text size and the room that the window has. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useAppearance(({ choice }) => (choice === 'system' ? system : choice));
  return (
    <SchemeContext value={scheme}>
      <RoomContext value={useRoom()}>{children}</RoomContext>
    </SchemeContext>
  );
}
