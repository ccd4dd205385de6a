import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { IconButton } from '@/components/common/IconButton';
import { navigateBack } from '@/components/common/navigateBack';
import { Notice } from '@/components/common/Notice';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Screen } from '@/components/common/Screen';
import { useApi } from '@/hooks/useMember';
import { GRID_AREAS, MAX_COVER_COUNT } from '@/logic/community/covers';
import type { DraftPhoto, PhotoUpload } from '@/logic/community/draft';
import { convertRegionToPixels, type Region } from '@/logic/photos/geometry';
import { formatCount } from '@/logic/text';
import { getErrorMessage } from '@/services/api/errors';
import type { DraftEditor } from '@/services/community/drafts';
import { coverMediaRegions } from '@/services/community/requests';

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
  const api = useApi();
  const [coverScale, setCoverScale] = useState(DEFAULT_COVER_SCALE);
  const [isAreaSheetVisible, setIsAreaSheetVisible] = useState(false);
  const { photoId, pendingCovers } = photo;

  const {
    mutate: applyCovers,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const regions = pendingCovers.map((region) => convertRegionToPixels(region, upload));
      const coveredMedia = await coverMediaRegions(api, upload.mediaId, { regions });
      editor.updatePhoto(photoId, { upload: { ...upload, ...coveredMedia }, pendingCovers: [] });
    },
  });

  function addCover(region: Region): void {
    if (isPending || pendingCovers.length >= MAX_COVER_COUNT) return;
    editor.updatePhoto(photoId, { pendingCovers: [...pendingCovers, region] });
  }

  const errorMessages = {
    not_found: 'This copy is no longer available. Please remove it and add it again.',
  };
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
          {error && <Notice tone="error" message={getErrorMessage(error, errorMessages)} />}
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
      <View style={styles.controls}>
        <AppText variant="label" color="onSurfaceVariant">
          Cover size
        </AppText>
        <ChipGroup
          label="Cover size"
          options={COVER_SCALE_OPTIONS}
          value={coverScale}
          onChange={setCoverScale}
        />
        <Button
          variant="text"
          label="Choose an area from a list"
          onPress={() => setIsAreaSheetVisible(true)}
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

const styles = StyleSheet.create({ controls: { alignItems: 'center' } });
