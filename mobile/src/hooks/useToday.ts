import { dayAt, type Day } from '@charity/rules/clock';
import { phoneZoneName, zoneFor } from '../services/reminders/phoneZone';
import { useNow } from './useNow';

/** On the phone's calendar. */
export const useToday = (): Day => dayAt(useNow(60_000), zoneFor(phoneZoneName()));
