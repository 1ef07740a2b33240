import { SYMPTOMS, type Symptom } from '@catkin/core/journal';

import { SYMPTOM_LABELS } from '../../format/labels';
import { Chip } from '../ui/controls/Chip';
import { Row } from '../ui/Row';

interface SymptomChipsProps {
  selected: Symptom[];
  onChange: (symptoms: Symptom[]) => void;
}

export function SymptomChips({ selected, onChange }: SymptomChipsProps) {
  function toggleSymptom(toggled: Symptom) {
    onChange(SYMPTOMS.filter((symptom) => selected.includes(symptom) !== (symptom === toggled)));
  }

  return (
    <Row canWrap>
      {SYMPTOMS.map((symptom) => (
        <Chip
          key={symptom}
          label={SYMPTOM_LABELS[symptom]}
          isSelected={selected.includes(symptom)}
          onPress={() => toggleSymptom(symptom)}
          testID={`symptom-${symptom}`}
        />
      ))}
    </Row>
  );
}
