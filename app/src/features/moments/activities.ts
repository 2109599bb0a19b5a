import Beer from 'lucide-react-native/icons/beer';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Dices from 'lucide-react-native/icons/dices';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Martini from 'lucide-react-native/icons/martini';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { useTranslation } from 'react-i18next';
import { ACTIVITIES, type Activity } from '#core/moments/activities.ts';
import type { Glyph } from '@/ui/Icon';

export const ACTIVITY_ICONS: Record<Activity, Glyph> = {
  coffee: Coffee,
  lunch: Sandwich,
  brunch: Croissant,
  drinks: Beer,
  happy_hour: Martini,
  walk: Footprints,
  sport: Volleyball,
  culture: Landmark,
  dinner: Utensils,
  games: Dices,
  coworking: Laptop,
};

export function useActivityOptions() {
  const { t } = useTranslation();
  return ACTIVITIES.map((value) => ({
    value,
    label: t(`moments.activities.${value}`),
    icon: ACTIVITY_ICONS[value],
  }));
}
