import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { IconButton } from '@/components/common/IconButton';
import { navigateBack } from '@/components/common/navigateBack';
import { Notice } from '@/components/common/Notice';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Screen } from '@/components/common/Screen';
import { useToast } from '@/components/common/ToastProvider';
import { GRID_AREAS, MAX_COVER_COUNT } from '@/logic/community/covers';
import type { DraftPhoto, PhotoUpload } from '@/logic/community/draft';
import { formatCount } from '@/logic/formatting';
import type { Region } from '@/logic/photos/geometry';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import type { DraftEditor } from '@/services/community/drafts';

import { CoverCanvas } from './CoverCanvas';

const DEFAULT_COVER_SCALE = 0.22;
const COVER_SCALE_OPTIONS = [
  { value: 0.12, label: 'Small' },
  { value: DEFAULT_COVER_SCALE, label: 'Medium' },
  { value: 0.4, label: 'Large' },
];

interface CoverEditorProps {
  editor: DraftEditor;
  photo: DraftPhoto;
  upload: PhotoUpload;
}

export function CoverEditor({ editor, photo, upload }: CoverEditorProps): ReactElement {
  const { showToast } = useToast();
  const [coverScale, setCoverScale] = useState(DEFAULT_COVER_SCALE);
  const [isAreaSheetVisible, setIsAreaSheetVisible] = useState(false);
  const { photoId, pendingCovers, appliedCovers } = photo;

  const {
    mutate: applyCovers,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => editor.applyCovers(photoId),
    onError: (coverError) => {
      // The upload has expired, or an earlier request replaced it and its response was lost.
      if (getErrorCode(coverError) === 'not_found') editor.replaceUpload(photoId, null);
    },
  });

  function addCover(region: Region): void {
    if (isPending) return;
    if (appliedCovers.length + pendingCovers.length >= MAX_COVER_COUNT) {
      showToast(`A photo can have up to ${MAX_COVER_COUNT} covers.`);
      return;
    }
    editor.updatePhoto(photoId, { pendingCovers: [...pendingCovers, region] });
  }

  return (
    <Screen
      title="Check your photo"
      actions={
        <IconButton
          icon="arrow-undo"
          label="Undo last cover"
          disabled={isPending || pendingCovers.length === 0}
          onPress={() => editor.updatePhoto(photoId, { pendingCovers: pendingCovers.slice(0, -1) })}
        />
      }
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {pendingCovers.length > 0 ? (
            <Button
              label={`Blur ${formatCount(pendingCovers.length, 'area')}`}
              loading={isPending}
              onPress={() => applyCovers()}
            />
          ) : (
            <Button label="Looks good" onPress={navigateBack} />
          )}
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        Tap anything you’d rather keep private, such as a face or an address.
      </AppText>
      <CoverCanvas
        upload={upload}
        regions={pendingCovers}
        coverScale={coverScale}
        onAddRegion={addCover}
      />
      <View>
        <AppText variant="bodyStrong">Cover size</AppText>
        <ChipGroup
          label="Cover size"
          options={COVER_SCALE_OPTIONS}
          value={coverScale}
          onChange={setCoverScale}
          scrollable
        />
        <Button
          variant="text"
          compact
          label="Choose an area from a list"
          onPress={() => setIsAreaSheetVisible(true)}
          style={styles.areaButton}
        />
      </View>
      <OptionSheet
        visible={isAreaSheetVisible}
        onClose={() => setIsAreaSheetVisible(false)}
        title="Cover an area"
        options={GRID_AREAS.map(({ label, region }) => ({
          label,
          onPress: () => addCover(region),
        }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ areaButton: { alignSelf: 'flex-start' } });
