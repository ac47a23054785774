import type { Services } from '../services';
import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
