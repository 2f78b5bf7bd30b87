import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { useConfirm } from '../dialog/useConfirm';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { ServiceImage } from '../summary/ServiceImage';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { PhotoViewer } from './PhotoViewer';

/** The draft's photo, with its preview and its removal. Renders nothing without a photo. */
export function PhotoCard(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { readMedia, removePhoto } = useDraftActions();
  const photo = useDraft((state) => state.draft.photo);
  const officePhotoId = useDraft((state) => state.baseContent?.photo?.id);
  const homeId = useDraft((state) => state.homeId);
  const remoteId = useDraft((state) => state.remoteId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!photo) return null;

  const mediaSource = { homeId, remoteId, readMedia };
  const location = photo.id === officePhotoId ? 'office' : 'device';

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photo.removalTitle'),
      message: t(`photo.${location}.removalMessage`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removePhoto();
  }

  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.row}>
          <Row
            strong
            title={t('fields.photo')}
            subtitle={t(`photo.${location}.description`)}
            accessibilityHint={t('photo.viewHint')}
            leading={
              <ServiceImage
                key={photo.id}
                kind="photo"
                mediaId={photo.id}
                mediaSource={mediaSource}
                label={t('photo.title')}
              />
            }
            onPress={() => setIsViewerOpen(true)}
          />
        </View>
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('photo.remove')}
          onPress={requestRemoval}
        />
        {isViewerOpen && (
          <PhotoViewer
            photoId={photo.id}
            mediaSource={mediaSource}
            onClose={() => setIsViewerOpen(false)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1 },
});
