import type { ReactElement } from 'react';
import { formatFullName } from '@/shared/model/serviceContent';
import { listSigners } from '@/shared/rules/signers';
import { fillTemplate } from '@/shared/rules/template';
import { computeAge } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { useDocument } from '../documentContext';
import { findSurname } from '../findSurname';

/** Longer texts are set in smaller type, so that the notice stays on one page. */
const LONG_NAME_LENGTH = 22;
const LONG_RELATIVE_LIST_LENGTH = 140;
const NO_BREAK_SPACE = '\u00A0';

function CypressOrnament(): ReactElement {
  return (
    <svg className="ornament" viewBox="0 0 160 48" aria-hidden="true">
      <path d="M80 0c5 10 7 20 7 28s-2 12-6 13v7h-2v-7c-4-1-6-5-6-13s2-18 7-28zM0 47h66v.6H0zM94 47h66v.6H94z" />
    </svg>
  );
}

function WidowLine(): ReactElement | null {
  const { content, texts } = useDocument();
  const { sex, maritalStatus, spouseName: fullName } = content.deceased;
  if (sex !== 'F' || maritalStatus !== 'widowed' || fullName === '') return null;
  const surname = findSurname(fullName);
  return (
    <p className="notice-prominent">
      {surname
        ? fillTemplate(texts.notice.widowSurname, { surname, fullName })
        : fillTemplate(texts.notice.widowFullName, { fullName })}
    </p>
  );
}

function AgeLine(): ReactElement | null {
  const { content, ruleSet, texts } = useDocument();
  const { deceased, death } = content;
  if (!deceased.birthDate || !death.dateTime) return null;
  const age = computeAge(deceased.birthDate, toWallTime(death.dateTime, ruleSet.timeZone).date);
  return age > 0 ? <p>{fillTemplate(texts.notice.age, { age: String(age) })}</p> : null;
}

function Announcement(): ReactElement {
  const { content, texts } = useDocument();
  const names = listSigners(content)
    .filter(
      ({ name, relationship }) => name && relationship !== 'guardian' && relationship !== 'other',
    )
    .map(({ name }) => name);
  const relativeList = new Intl.ListFormat(texts.locale).format([
    ...names,
    texts.notice.wholeFamily,
  ]);
  return (
    <section>
      <p className="notice-lead">{texts.notice.announcement}</p>
      <p data-long={relativeList.length > LONG_RELATIVE_LIST_LENGTH}>{relativeList}</p>
    </section>
  );
}

function Ceremony({ dateTime }: { dateTime: string }): ReactElement {
  const { content, ruleSet, texts } = useDocument();
  const { timeZone } = ruleSet;
  const date = new Date(dateTime).toLocaleDateString(texts.locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone,
  });
  const { time } = toWallTime(dateTime, timeZone);
  return (
    <section>
      <p className="notice-lead">{texts.notice.funeral}</p>
      <p className="notice-prominent">
        {fillTemplate(texts.dateAndTime, { date: date.replaceAll(' ', NO_BREAK_SPACE), time })}
      </p>
      <p>{content.funeral.ceremonyPlace || <span className="blank-line" />}</p>
    </section>
  );
}

export function DeathNotice(): ReactElement {
  const { content, ruleSet, imageUris, texts } = useDocument();
  const { deceased, funeral, photo } = content;
  const name = formatFullName(deceased);
  return (
    <main className="sheet">
      <div className="notice">
        {photo ? (
          <img className="portrait" src={imageUris.get(photo.id)} alt="" />
        ) : (
          <CypressOrnament />
        )}
        <section>
          <p className="notice-lead">{texts.notice.opening[deceased.sex ?? 'X']}</p>
          <h1 data-long={name.length > LONG_NAME_LENGTH}>
            <span>{deceased.firstName}</span> <span>{deceased.lastName}</span>
          </h1>
          <WidowLine />
          <AgeLine />
        </section>
        <Announcement />
        {funeral.dateTime && <Ceremony dateTime={funeral.dateTime} />}
        {funeral.disposition && (
          <section>
            <p className="notice-lead">{texts.notice[funeral.disposition]}</p>
            {funeral.disposition === 'burial' && <p>{funeral.cemetery}</p>}
          </section>
        )}
        <footer className="firm">{ruleSet.firmName}</footer>
      </div>
    </main>
  );
}
