import type { Services } from '../../platform/services';
import { createRequiredContext } from '../live/required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
