import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Point } from '#core/geo.ts';
import { useBrowsePoint } from '@/features/presence/use-position';
import { Input } from '@/ui/fields/Input';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Unloaded } from '@/ui/Unloaded';
import { useAction } from '@/ui/use-action';

interface Props<Found> {
  label: string;
  placeholder?: string;
  /** Says what to do when nothing is found. */
  nothing: string;
  /** The same, before any typing. */
  noneNear?: string;
  find: (text: string, near: Point | undefined, signal: AbortSignal) => Promise<Found[]>;
  describe: (found: Found) => RowProps;
  onPick: (found: Found) => unknown;
  onType?: (text: string) => void;
}

const TYPING_PAUSE_MS = 150;

/** A search box over its results, for a tall sheet. Before any typing, it shows what is near. */
export function Search<Found>({
  label,
  placeholder,
  nothing,
  noneNear,
  find,
  describe,
  onPick,
  onType,
}: Props<Found>) {
  const { t } = useTranslation();
  const near = useBrowsePoint() ?? undefined;
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: ['search', label, text, near],
    queryFn: ({ signal }) => find(text, near, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const answered = !!text && text === typed.trim() && !isPlaceholderData;
  const pickOnlyResult = useAction(() => answered && data?.length === 1 && onPick(data[0]!));
  const count = !!text && t('places.found', { count: data?.length ?? 0 });
  const lack = text ? nothing : noneNear;

  return (
    <>
      <Input
        autoFocus
        hideLabel
        label={label}
        placeholder={placeholder ?? label}
        inputMode="search"
        autoCorrect={false}
        value={typed}
        onChange={(next) => {
          setTyped(next);
          onType?.(next);
        }}
        onSubmitEditing={pickOnlyResult.run}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        <Text role="status" variant="small" color="muted" style={styles.status}>
          {data && (data.length > 0 ? count : lack)}
        </Text>
        {data?.map((found, index) => (
          <Row key={index} {...describe(found)} onPress={() => onPick(found)} />
        )) ?? <Unloaded error={error} retry={refetch} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, marginHorizontal: -space.lg, marginTop: -space.sm, marginBottom: -space.md },
  status: { paddingHorizontal: space.lg },
});
