import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '#core/people/contract.ts';
import type { About } from '#core/profile/about.ts';
import type { Interest } from '#core/profile/interests.ts';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { compareInterests, InterestTags } from './InterestTags';

/** These two stand under the photo. */
type SectionName = Exclude<keyof About, 'firstName' | 'newInTown'>;

interface Props {
  person: Person;
  /** The viewer's, so that those in common stand out. */
  viewerInterests?: Interest[];
}

export function AboutSections({ person, viewerInterests }: Props) {
  const { t } = useTranslation();
  const { bio, languages = [] } = person;
  const interests = compareInterests(person.interests, viewerInterests);
  const inCommon = interests.shared.length;

  const sections: Record<SectionName, ReactNode> = {
    bio: !!bio && (
      <Section title={t('people.about')}>
        <Text selectable>{bio}</Text>
      </Section>
    ),
    interests: !!person.interests?.length && (
      <Section
        title={t('profile.fields.interests')}
        hint={inCommon ? t('people.inCommon', { count: inCommon }) : undefined}
      >
        <InterestTags {...interests} />
      </Section>
    ),
    languages: languages.length > 0 && (
      <Section title={t('people.languages')}>
        <Text>{languages.map((code) => t(`profile.languages.${code}`)).join(' · ')}</Text>
      </Section>
    ),
  };
  return Object.entries(sections).map(([name, section]) => (
    <Fragment key={name}>{section}</Fragment>
  ));
}
