import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { SpokenLanguage } from '#core/languages.ts';
import type { Activity } from '#core/moments/activities.ts';
import { useNow } from '@/data/now';
import { space } from '@/ui/tokens';
import { useActivityOptions } from '../activities';
import { ChoiceChip } from '../ChoiceChip';
import { dayOptions } from '../days';
import { LanguageChip } from '../LanguageChip';

export interface Filter {
  activity?: Activity;
  day?: string;
  language?: SpokenLanguage;
}

interface Props {
  value: Filter;
  onChange: (filter: Filter) => void;
  timeZone: string;
}

export function Filters({ value, onChange, timeZone }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="group"
      aria-label={t('moments.filters.label')}
      style={{ marginHorizontal: -space.lg }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg }}
    >
      <ChoiceChip
        icon={Shapes}
        label={t('moments.filters.activity')}
        any={t('moments.filters.anyActivity')}
        options={useActivityOptions()}
        value={value.activity}
        onChange={(activity) => onChange({ ...value, activity })}
      />
      <ChoiceChip
        icon={CalendarDays}
        label={t('moments.filters.day')}
        any={t('moments.filters.anyDay')}
        options={dayOptions(now, timeZone)}
        value={value.day}
        onChange={(day) => onChange({ ...value, day })}
      />
      <LanguageChip
        value={value.language}
        onChange={(language) => onChange({ ...value, language })}
      />
    </ScrollView>
  );
}
