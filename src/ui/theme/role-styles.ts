import { makeStyles } from './theme-context';

const styleForEachRole = (property: 'color' | 'backgroundColor') =>
  makeStyles(({ colors }) =>
    Object.fromEntries(
      Object.entries(colors).map(([role, color]) => [role, { [property]: color }]),
    ),
  );

export const useInks = styleForEachRole('color');
export const useFills = styleForEachRole('backgroundColor');
