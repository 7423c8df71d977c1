import type { Database } from '../db/database';
import type { Services } from '../services/services';
import { requiredContext } from './requiredContext';

type RunningServices = Services & { database: Database };

export const [ServicesProvider, useServices] = requiredContext<RunningServices>('Services');
