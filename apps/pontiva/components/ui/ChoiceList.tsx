import { folded } from '@pontiva/domain/folding';
import { useId, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { corner, touchTarget } from '@/constants/tokens';
import { arrowsGoRound } from '@/lib/key-strokes';
import { themedStyles, useIsWide } from '@/lib/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { TextBox } from './TextBox';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** Shown faintly after the label, such as a price. */
  detail?: string;
}

export interface ChoiceListOptions<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Offers whatever is typed as a choice too. */
  acceptsTyped?: boolean;
}

/** The choices that hold the typed words, whatever their case and accents. An exact match leads. */
export function choicesMatching<Value extends string>(
  { choices, acceptsTyped }: ChoiceListOptions<Value>,
  typed: string,
): Choice<Value>[] {
  const words = folded(typed);
  const exact = choices.filter(({ label }) => folded(label) === words);
  const partial = choices.filter(
    ({ label }) => folded(label) !== words && folded(label).includes(words),
  );
  const own =
    acceptsTyped && words && exact.length === 0
      ? [{ value: typed.trim() as Value, label: typed.trim(), detail: 'as typed' }]
      : [];
  return [...exact, ...partial, ...own];
}

export const searchPromptOf = ({ acceptsTyped }: { acceptsTyped?: boolean }): string =>
  acceptsTyped ? 'Search, or type a new one' : 'Search';

const useStyles = themedStyles((palette) => ({
  frame: { flexShrink: 1, padding: 8, paddingTop: 0, gap: 8 },
  searchInSheet: { paddingHorizontal: 8 },
  list: { maxHeight: touchTarget * 7.5 },
  choice: {
    minHeight: touchTarget,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: corner.badge,
    outlineOffset: -2,
  },
  words: { paddingVertical: 6, rowGap: 0 },
  active: { backgroundColor: palette.inset, boxShadow: `inset 3px 0 0 ${palette.brand}` },
}));

const fewChoices = 7;

/** A searchable list. Arrow keys move through it and Enter chooses. */
export function ChoiceList<Value extends string>(options: ChoiceListOptions<Value>): ReactNode {
  const { label, choices, value, onChange, acceptsTyped } = options;
  const [styles, wide, id] = [useStyles(), useIsWide(), useId()];
  const list = useRef<FlatList<Choice<Value>>>(null);
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState(0);
  const matching = choicesMatching(options, typed);

  const whenEmpty = acceptsTyped ? 'Type the first one above.' : 'There is nothing to choose yet.';

  function step(key: string): void {
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    const next = Math.max(
      0,
      Math.min(matching.length - 1, active + (key === 'ArrowDown' ? 1 : -1)),
    );
    setActive(next);
    if (matching[next])
      list.current?.scrollToIndex({ index: next, viewPosition: 0.5, animated: false });
  }

  return (
    <View style={styles.frame}>
      {(wide || acceptsTyped || choices.length > fewChoices) && (
        <View style={!wide && styles.searchInSheet}>
          <TextBox
            hideLabel
            label="Search the list"
            placeholder={searchPromptOf(options)}
            role="combobox"
            aria-expanded
            aria-controls={id}
            aria-activedescendant={matching[active] && `${id}-${active}`}
            autoFocus={wide || choices.length === 0}
            autoCapitalize="none"
            autoCorrect={false}
            value={typed}
            onChangeText={(words) => {
              setTyped(words);
              setActive(0);
            }}
            onKeyPress={({ nativeEvent }) => step(nativeEvent.key)}
            onSubmitEditing={() => matching[active] && onChange(matching[active].value)}
            leading={<Icon name="search-outline" size={18} paint="softInk" />}
          />
        </View>
      )}
      {matching.length === 0 && (
        <AppText paint="softInk" centred>
          {typed ? 'Nothing matches.' : whenEmpty}
        </AppText>
      )}
      <FlatList
        {...arrowsGoRound.upAndDown}
        ref={list}
        id={id}
        // Only browsers know the listbox role.
        role={Platform.select({ web: 'listbox' as 'list', default: 'list' })}
        aria-label={label}
        data={matching}
        extraData={active}
        initialNumToRender={50}
        onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
        keyExtractor={(choice) => choice.value}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item, index }) => (
          <Tappable
            role="option"
            id={`${id}-${index}`}
            aria-selected={item.value === value}
            tabIndex={wide ? -1 : 0}
            onPress={() => onChange(item.value)}
            style={[styles.choice, wide && index === active && styles.active]}
          >
            <Row grow wrap justify="space-between" style={styles.words}>
              <AppText variant={item.value === value ? 'strong' : 'body'}>{item.label}</AppText>
              {item.detail ? (
                <AppText variant="caption" paint="softInk">
                  {item.detail}
                </AppText>
              ) : null}
            </Row>
            {item.value === value && <Icon name="checkmark" size={18} paint="brand" />}
          </Tappable>
        )}
      />
    </View>
  );
}
