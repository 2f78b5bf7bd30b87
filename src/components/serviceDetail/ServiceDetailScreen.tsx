import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';
import { TopBar } from '../TopBar';
import { EditButton } from './EditButton';
import { OfficeCopyView } from './OfficeCopyView';
import { UnavailableState } from './UnavailableState';
import { useOfficeCopy } from './useOfficeCopy';
import { useServiceRecord } from './useServiceRecord';

export function ServiceDetailScreen({ remoteId }: { remoteId: string }): ReactNode {
  const record = useServiceRecord(remoteId);
  const status = record?.status ?? 'office';
  const unsentEdit = status === 'sent' ? null : record;
  const officeCopy = useOfficeCopy(remoteId, status);
  const available = officeCopy.value?.kind === 'available' ? officeCopy.value : null;

  return (
    <ScreenFrame edges={['top', 'left', 'right', 'bottom']}>
      <TopBar navigation="back" onNavigate={() => router.canGoBack() && router.back()}>
        <EditButton copy={available?.copy ?? null} unsentEdit={unsentEdit} />
      </TopBar>
      {available ? (
        <OfficeCopyView
          copy={available.copy}
          isCached={available.isCached}
          status={status}
          unsentEditId={unsentEdit?.localId ?? null}
          onReload={officeCopy.reload}
        />
      ) : (
        <ScreenScrollView>
          <UnavailableState officeCopy={officeCopy} />
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
