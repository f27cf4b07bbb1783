import { useState } from 'react';
import { Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

const PREVIEW_LENGTH = 150;

export function BiographyText({ bio }: { bio: string }) {
  const { translate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (bio.length <= PREVIEW_LENGTH) return <Text color="textSecondary">{bio}</Text>;

  const preview = bio
    .slice(0, PREVIEW_LENGTH)
    .replace(/[\s,.;:]+\S*$/, '')
    .replace(/\s+/g, ' ');
  return (
    <Touchable
      feedback="highlight"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text color="textSecondary">
        {isExpanded ? `${bio} ` : `${preview}… `}
        <Text variant="captionStrong">
          {translate(isExpanded ? 'artistInfo.less' : 'artistInfo.more')}
        </Text>
      </Text>
    </Touchable>
  );
}
