import { cutting } from './cutting';
import { finishing } from './finishing';
import { firstQuilt } from './firstQuilt';
import { fusing } from './fusing';
import { printing } from './printing';
import { tracing } from './tracing';

/** In teaching order. */
export const LESSONS = [firstQuilt, printing, tracing, cutting, fusing, finishing];
