import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickGalleryPhoto, recoverGalleryPhoto } from '@/intake/photo/galleryPhoto';
import type { PhotoResult } from '@/intake/photo/preparePhoto';
import { useDependencies } from '@/startup/runtimeHooks';
import { Button } from '../Button';
import { Card } from '../Card';
import { useAlert } from '../dialog/useAlert';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { usePressGuard } from '../usePressGuard';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { PhotoCameraModal } from './PhotoCameraModal';

/** Adds or replaces the deceased's photo, from the camera or the gallery. */
export function AddPhotoButton(): ReactNode {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const showAlert = useAlert();
  const { setPhoto, flushChanges } = useDraftActions();
  const localId = useDraft((state) => state.localId);
  const hasPhoto = useDraft((state) => state.draft.photo !== null);
  const [overlay, setOverlay] = useState<'sheet' | 'camera' | null>(null);
  const label = t(hasPhoto ? 'photo.replace' : 'photo.add');

  function applyResult(result: PhotoResult | null): void {
    if (!result) return;
    setOverlay(null);
    if ('photo' in result) {
      setPhoto(result.photo, result.jpegBytes);
      return;
    }
    const { problem } = result;
    void showAlert(t(`photo.problems.${problem}.title`), t(`photo.problems.${problem}.message`));
  }

  const gallery = usePressGuard(async () => {
    // The camera modal stays: iOS cannot present the gallery while a modal is closing.
    if (overlay === 'sheet') setOverlay(null);
    applyResult(await pickGalleryPhoto({ localId, flushDraft: flushChanges }, dependencies));
  });

  const applyRecoveredResult = useEffectEvent(applyResult);
  useEffect(() => {
    void recoverGalleryPhoto(localId, dependencies).then((result) => applyRecoveredResult(result));
  }, [localId, dependencies]);

  return (
    <>
      <Button
        variant="neutral"
        icon="camera-outline"
        label={label}
        loading={gallery.isPending}
        onPress={() => setOverlay('sheet')}
      />
      <Sheet visible={overlay === 'sheet'} title={label} onClose={() => setOverlay(null)}>
        <Card>
          <Row
            icon="camera-outline"
            title={t('photo.useCamera')}
            hasChevron
            onPress={() => setOverlay('camera')}
          />
          <Row
            icon="images-outline"
            title={t('photo.chooseFromGallery')}
            hasChevron
            onPress={gallery.handlePress}
          />
        </Card>
      </Sheet>
      {overlay === 'camera' && (
        <PhotoCameraModal
          onAccept={applyResult}
          onOpenGallery={gallery.handlePress}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
