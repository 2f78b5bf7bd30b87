import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuleSet } from '@/startup/runtimeHooks';
import { spacing, useLayout } from '@/theme';
import { ScreenScrollView } from '../ScreenScrollView';
import { FamilyReview } from '../summary/FamilyReview';
import { ProceduresReview } from '../summary/ProceduresReview';
import { SignaturesReview } from '../summary/SignaturesReview';
import { StepReview } from '../summary/StepReview';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';
import { DocumentList } from './DocumentList';

/** The scroll offset at which the name has left the screen. */
const TITLE_HEIGHT = 64;

interface OfficeCopyViewProps extends DetailHeaderProps {
  onTitleHiddenChange: (isHidden: boolean) => void;
}

/**
 * Starts with the funeral, the person to call and the documents, which staff need most often. It is
 * memoised because the screen stays mounted under the wizard, where every autosave re-renders it.
 */
export const OfficeCopyView = memo(function OfficeCopyView({
  onTitleHiddenChange,
  ...header
}: OfficeCopyViewProps): ReactNode {
  const { isWide } = useLayout();
  const { homeId, remoteId, version, content } = header.copy;
  const review = { content, ruleSet: useRuleSet(homeId), mediaSource: { homeId, remoteId } };
  const columnStyle = [styles.sections, isWide && styles.column];
  const documents = <DocumentList key={version} homeId={homeId} remoteId={remoteId} />;

  return (
    <ScreenScrollView
      contentContainerStyle={isWide && styles.wideContent}
      onScroll={({ nativeEvent }) =>
        onTitleHiddenChange(nativeEvent.contentOffset.y > TITLE_HEIGHT)
      }
    >
      <DetailHeader {...header} />
      <View style={isWide ? styles.columns : styles.sections}>
        <View style={columnStyle}>
          <StepReview step="funeral" {...review} />
          <StepReview step="principal" {...review} />
          {!isWide && documents}
          <StepReview step="deceased" {...review} />
        </View>
        <View style={columnStyle}>
          {isWide && documents}
          <StepReview step="death" {...review} />
          <ProceduresReview {...review} />
          <FamilyReview {...review} />
          <SignaturesReview {...review} />
        </View>
      </View>
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  wideContent: { maxWidth: 1200, paddingHorizontal: spacing.xl },
  sections: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
