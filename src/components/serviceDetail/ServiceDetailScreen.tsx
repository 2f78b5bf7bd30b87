import { type ReactNode, useState } from 'react';
import { formatFullName } from '@/shared/model/serviceContent';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';
import { TopBar } from '../TopBar';
import { useCloseScreen } from '../useCloseScreen';
import { EditButton } from './EditButton';
import { OfficeCopyView } from './OfficeCopyView';
import { UnavailableState } from './UnavailableState';
import { useOfficeCopy } from './useOfficeCopy';
import { useServiceRecord } from './useServiceRecord';

export function ServiceDetailScreen({ remoteId }: { remoteId: string }): ReactNode {
  const closeScreen = useCloseScreen();
  const record = useServiceRecord(remoteId);
  const status = record?.status ?? 'office';
  const unsentEdit = status === 'sent' ? null : record;
  const officeCopy = useOfficeCopy(remoteId, status);
  const available = officeCopy.value?.kind === 'available' ? officeCopy.value : null;
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const barTitle =
    available && isTitleHidden ? formatFullName(available.copy.content.deceased) : '';

  return (
    <ScreenFrame edges={['top', 'left', 'right', 'bottom']}>
      <TopBar title={barTitle} navigation="back" onNavigate={closeScreen}>
        <EditButton copy={available?.copy ?? null} unsentEdit={unsentEdit} />
      </TopBar>
      {available ? (
        <OfficeCopyView
          copy={available.copy}
          isCached={available.isCached}
          status={status}
          unsentEditId={unsentEdit?.localId ?? null}
          onReload={officeCopy.reloadValue}
          onTitleHiddenChange={setIsTitleHidden}
        />
      ) : (
        <ScreenScrollView>
          <UnavailableState officeCopy={officeCopy} />
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
