import { Button, ButtonRow } from './Button';

interface Props<Value> {
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of buttons of which one is chosen. */
export function Choice<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <ButtonRow>
      {options.map(option => (
        <Button
          key={option.text}
          text={option.text}
          grow={1}
          on={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ButtonRow>
  );
}
