import { Button, ButtonRow } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { Outcome } from '../../controls/Outcome';
import { Section } from '../../controls/Section';
import { useSoundBank } from '../../state/soundBank';

export function SynthSettings() {
  const { importedName, busy, outcome, importBank, restoreBuiltIn } = useSoundBank();
  return (
    <Section label="Sound bank">
      <Caption style={{ margin: 4 }}>{importedName ?? 'GeneralUser GS (built in)'}</Caption>
      <ButtonRow>
        <Button text="Import .sf2" busy={busy} grow={1} onPress={importBank} />
        <Button
          text="Use built-in"
          disabled={importedName === null || busy}
          grow={1}
          onPress={restoreBuiltIn}
        />
      </ButtonRow>
      {outcome && <Outcome {...outcome} />}
    </Section>
  );
}
