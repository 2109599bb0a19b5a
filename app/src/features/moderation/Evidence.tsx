import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportDetail } from '#core/moderation/contract.ts';
import { freeTexts } from '#core/profile/about.ts';
import { Card } from '@/ui/Card';
import { Photo } from '@/ui/Photo';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/tokens';
import type { Decision } from './DecisionSheet';
import { Transcript } from './Transcript';

interface Props {
  report: ReportDetail;
  /** Draws the button for a decision about one piece of it. */
  offer: (decision: Decision) => ReactElement;
}

/** What the reporter could see: a conversation, and a profile or a Moment. */
export function Evidence({ report: { evidence, conversation, photos, actions }, offer }: Props) {
  const { t } = useTranslation();
  const { name = t('moderation.console.unnamed'), message, moment } = evidence;
  const texts = [
    ...Object.values(freeTexts(evidence)),
    moment?.title,
    moment?.placeName,
    moment?.description,
  ];
  const words = texts.filter(Boolean).join('\n');
  return (
    <>
      {message && (
        <Section
          title={t('moderation.console.conversation')}
          hint={t('moderation.console.conversationHint')}
        >
          <Transcript name={name} messages={[...conversation, { ...message, from: 'reported' }]} />
        </Section>
      )}
      {(!!words || photos.length > 0) && (
        <Section
          title={t(`moderation.console.about.${moment ? 'moment' : 'person'}`)}
          hint={t('moderation.console.evidenceHint')}
        >
          <Card>
            <Stack gap="xs">
              <Text variant="strong">{name}</Text>
              {!!words && <Text selectable>{words}</Text>}
            </Stack>
            {moment && actions.includes('remove_moment') && offer({ action: 'remove_moment' })}
            <Stack row wrap align="flex-start">
              {photos.map(({ id, url, removable }) => (
                <Stack key={id} gap="xs" style={styles.photoColumn}>
                  <Photo url={url} label={t('moderation.console.photo')} style={styles.photo} />
                  {removable && offer({ action: 'remove_photo', photoId: id })}
                </Stack>
              ))}
            </Stack>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photoColumn: { width: 156 },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.control },
});
