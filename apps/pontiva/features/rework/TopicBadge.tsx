import type { CommentTopic } from '@pontiva/domain/vocabulary';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

const looks: Record<CommentTopic, ComponentProps<typeof Badge>> = {
  try_in_approved: { label: 'Try-in approved', tone: 'done', icon: 'checkmark' },
  try_in_needs_changes: { label: 'Try-in needs changes', tone: 'caution' },
  remake_request: { label: 'Remake request', tone: 'caution', icon: 'refresh' },
  remake_declined: { label: 'No remake', tone: 'quiet' },
};

export function TopicBadge({ topic }: { topic: CommentTopic | null }): ReactNode {
  return topic && <Badge {...looks[topic]} />;
}
