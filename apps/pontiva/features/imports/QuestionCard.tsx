import type { ImportQuestion } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { OneOfChips } from '@/components/ui/OneOfChips';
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
        <OneOfChips
          choices={choices}
          value={answer}
          onChange={(chosen) => onChoose({ [name]: chosen })}
        />
      </Row>
    </Card>
  );
}
