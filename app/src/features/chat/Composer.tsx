import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import type { Draft, Thread } from '#core/chat/contract.ts';
import { PRESETS } from '#core/chat/rules.ts';
import { LIMITS } from '#core/limits.ts';
import { countCharacters } from '#core/text.ts';
import { DAY } from '#core/time.ts';
import { useNow } from '@/data/now';
import { services } from '@/data/services';
import { composerProps } from '@/platform/composer';
import { Chip } from '@/ui/fields/Chip';
import { Input } from '@/ui/fields/Input';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/Stack';
import { radius, size } from '@/ui/tokens';
import { PRESET_ICONS } from './presets';
import { useTyped } from './unsent';
import { titleOf } from './words';

const isNear = ({ moment }: Thread, now: number) =>
  !!moment && now > Date.parse(moment.startsAt) - DAY && now < Date.parse(moment.endsAt);

export function Composer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const now = useNow();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const [typed, setTyped] = useTyped(thread.id);
  const body = typed.trim();
  const excess = countCharacters(body) - LIMITS.text.message;
  const ready = body !== '' && excess <= 0;
  const send = (draft: Draft) => services.data.outbox.send(thread.id, draft);

  function sendTyped() {
    if (!ready) return;
    void send({ body });
    setTyped(undefined);
  }

  const forPlatform = composerProps(sendTyped);
  return (
    <>
      {isNear(thread, now) && (
        <Stack row wrap gap="sm">
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              icon={PRESET_ICONS[preset]}
              label={t(`chat.presets.${preset}`)}
              onPress={() => send({ preset, body: t(`chat.presets.${preset}`) })}
            />
          ))}
        </Stack>
      )}
      <Stack row gap="sm" align="flex-end">
        <Stack grow>
          <Input
            {...forPlatform}
            ref={field}
            multiline
            hideLabel
            label={t(`chat.composer.label.${thread.kind}`, { name: titleOf(t, thread) })}
            placeholder={t('chat.composer.placeholder')}
            value={typed}
            onChange={(text) => setTyped(text || undefined)}
            error={excess > 0 ? t('chat.tooLong', { count: excess }) : undefined}
            style={[styles.field, forPlatform.style]}
          />
        </Stack>
        <IconButton
          icon={SendHorizontal}
          kind="primary"
          label={t('chat.composer.send')}
          disabled={!ready}
          repeatable
          onPress={() => {
            sendTyped();
            field.current?.focus();
          }}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: size.target, maxHeight: 140, paddingVertical: 9, borderRadius: radius.sheet },
});
