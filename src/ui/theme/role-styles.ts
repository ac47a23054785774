import { makeStyles } from './theme-context';

const TINT_ALPHA = '33';

const styleForEach = (
  palette: 'colors' | 'swatches',
  property: 'color' | 'backgroundColor',
  alpha = '',
) =>
  makeStyles((theme) =>
    Object.fromEntries(
      Object.entries(theme[palette]).map(([name, color]) => [name, { [property]: color + alpha }]),
    ),
  );

export const useInks = styleForEach('colors', 'color');
export const useFills = styleForEach('colors', 'backgroundColor');
export const useSwatchFills = styleForEach('swatches', 'backgroundColor');
export const useSwatchTints = styleForEach('swatches', 'backgroundColor', TINT_ALPHA);
