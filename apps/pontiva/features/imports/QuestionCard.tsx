import type { ImportQuestion } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import type { ReadingChoices } from './use-import';

interface QuestionOptions {
  question: ImportQuestion;
  onChoose: (changes: ReadingChoices) => void;
}

export function QuestionCard({ question, onChoose }: QuestionOptions): ReactNode {
  const { name, text, value, row, column, choices, answer } = question;
  return (
    <Card title={text}>
      <AppText paint="softInk">
        Row {row} has <AppText variant="strong">{value}</AppText> under {column}. Choose what it
        means, and the whole file is read that way.
      </AppText>
      <Row wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            chosen={choice.value === answer}
            onPress={() => onChoose({ [name]: choice.value })}
          />
        ))}
      </Row>
    </Card>
  );
}
