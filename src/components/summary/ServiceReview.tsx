import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AnswersReview } from './AnswersReview';
import { FamilyReview } from './FamilyReview';
import type { ReviewProps } from './ReviewCard';
import { SignaturesReview } from './SignaturesReview';

/** A whole service, read-only. */
export function ServiceReview(review: Omit<ReviewProps, 'onEdit'>): ReactNode {
  return (
    <View style={styles.sections}>
      <AnswersReview {...review} />
      <FamilyReview {...review} />
      <SignaturesReview {...review} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md } });
