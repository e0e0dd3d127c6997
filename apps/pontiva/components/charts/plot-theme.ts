import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import type { Palette } from '@/constants/palette';
import { typeface } from '@/constants/tokens';

export function plotTheme(palette: Palette, axisLabelSize: number): CartesianChartTheme {
  return {
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.line,
    axis: palette.line,
    text: palette.ink,
    mutedText: palette.softInk,
    typography: { fontFamily: typeface.regular, axisLabelSize },
  };
}
