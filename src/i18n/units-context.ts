import { createContext, use } from 'react';
import { METRIC } from '../core/units/units';
import { unitText } from './unit-text';

export const UnitsContext = createContext(METRIC);

export const useUnits = () => use(UnitsContext);

export const useUnitText = () => unitText(useUnits());
