import type { PersonRole, ServiceContent } from '@/shared/model/serviceContent';
import { computeAge } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';

interface AgeContext {
  evaluation: { content: ServiceContent };
  ruleSet: { timeZone: string };
  currentDate: string;
}

/** Returns the age today or, once the death is known, at death. Null when the birth is later. */
export function computePersonAge(
  { evaluation, ruleSet, currentDate }: AgeContext,
  person: PersonRole,
  birthDate = evaluation.content[person].birthDate,
): number | null {
  if (birthDate === null) return null;
  const deathInstant = person === 'deceased' ? evaluation.content.death.dateTime : null;
  const referenceDate = deathInstant
    ? toWallTime(deathInstant, ruleSet.timeZone).date
    : currentDate;
  return birthDate <= referenceDate ? computeAge(birthDate, referenceDate) : null;
}
