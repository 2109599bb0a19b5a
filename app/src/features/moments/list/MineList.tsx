import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isInvolved, isOver } from '#core/moments/lifecycle.ts';
import { canHostAgain } from '#core/moments/weekly.ts';
import { DAY } from '#core/time.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { HostAgainCard } from '../HostAgainCard';
import { MomentRow } from '../MomentRow';
import { underHeadings } from '@/ui/under-headings';
import { Prompts } from './Prompts';
import { Suggestions } from './Suggestions';

/** A host who lets this long go by has not made a habit of it. */
const OFFER_MS = 7 * DAY;

export function MineList() {
  const { t } = useTranslation();
  const now = useNow();
  const pages = usePages('GET /moments/mine', {}, { staleTime: 0 });
  const groupOf = ({ state, myState }: Moment) =>
    isInvolved(myState) && !isOver(state) ? t('moments.mine.coming') : t('moments.mine.earlier');
  const repeatable = pages.items.find(
    (moment) =>
      isOver(moment.state) &&
      now - Date.parse(moment.startsAt) < OFFER_MS &&
      canHostAgain(moment, now),
  );

  return (
    <List
      pages={pages}
      keyOf={(moment) => moment.id}
      header={
        <>
          <Prompts />
          {repeatable && <HostAgainCard moment={repeatable} />}
        </>
      }
      renderItem={underHeadings(pages.items, groupOf, (moment) => (
        <MomentRow moment={moment} />
      ))}
      empty={
        <Empty
          icon={CalendarDays}
          tone="marigold"
          title={t('moments.mine.empty')}
          text={t('moments.mine.emptyText')}
        >
          <Suggestions />
        </Empty>
      }
    />
  );
}
