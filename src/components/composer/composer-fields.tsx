import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CharacterCounter } from '@/components/ui/character-counter';
import { ChipRow } from '@/components/ui/chip-row';
import { Input } from '@/components/ui/input';
import { PersonSummary } from '@/components/ui/person-summary';
import { SegmentedChoice } from '@/components/ui/segmented-choice';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/config/limits';
import { useBuilding, useOwnProfile } from '@/hooks/me';
import { usePostDraftStore, type PostDraft } from '@/state/draft-stores';
import { useTheme } from '@/theme/theme';
import { ComposerPhotos } from './composer-photos';
import { EventFields } from './event-fields';
import { PollFields } from './poll-fields';

const updateDraft = (changes: Partial<PostDraft>) => void usePostDraftStore.setState(changes);
const setKind = (kind: PostDraft['kind']) => updateDraft({ kind });
const setText = (text: string) => updateDraft({ text });

export function KindChips() {
  const { t } = useTranslation();
  const kind = usePostDraftStore((draft) => draft.kind);
  const options = (['post', 'event', 'helpRequest', 'poll'] as const).map((value) => ({
    value,
    label: t(`post.kind.${value}`),
  }));
  return (
    <ChipRow
      label={t('composer.kind')}
      options={options}
      value={kind === 'helpOffer' ? 'helpRequest' : kind}
      onChange={setKind}
    />
  );
}

export function ComposerFields() {
  const { t } = useTranslation();
  const { kind, text, event, poll } = usePostDraftStore();
  const { isLargeText } = useTheme();
  const profile = useOwnProfile();
  const building = useBuilding();
  const helpOptions = (['helpRequest', 'helpOffer'] as const).map((value) => ({
    value,
    label: t(`help.choice.${value}`),
  }));

  return (
    <>
      <View accessible>
        <PersonSummary
          isCompact={isLargeText}
          profile={profile}
          name={profile?.displayName ?? ''}
          details={t('composer.audience', { building: building?.name })}
        />
      </View>
      {(kind === 'helpRequest' || kind === 'helpOffer') && (
        <SegmentedChoice
          label={t('post.kind.helpRequest')}
          options={helpOptions}
          value={kind}
          onChange={setKind}
        />
      )}
      {kind === 'event' ? (
        <>
          <EventFields event={event} onChange={(value) => updateDraft({ event: value })} />
          <TextField
            multiline
            label={t('event.details')}
            maxLength={MAX_LENGTH.postText}
            value={text}
            onChangeText={setText}
          />
        </>
      ) : (
        <View>
          <Input
            multiline
            autoFocus
            variant="lead"
            label={t('composer.text')}
            placeholder={t(`composer.placeholder.${kind}`)}
            value={text}
            onChangeText={setText}
            className="min-h-16 p-0"
          />
          <CharacterCounter text={text} maxLength={MAX_LENGTH.postText} />
        </View>
      )}
      {kind === 'poll' && (
        <PollFields poll={poll} onChange={(value) => updateDraft({ poll: value })} />
      )}
      <ComposerPhotos />
    </>
  );
}
