import {
  courseFormSchema,
  createCourseFormInput,
  describeCoursePar,
  findNextHoleToFill,
  findStrokeIndexErrors,
  type CourseDetails,
  type HoleInput,
} from '@backmarker/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useKeyboardVisible } from '../../lib/hooks/useKeyboardVisible';
import { AppText, GRID_FONT_SCALE_LIMIT } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { FormScreen, type FormProps } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';
import { HOLE_ROW_HEIGHT, HoleRow, HoleRowHeadings } from './HoleRow';
import { StrokeIndexKeypad } from './StrokeIndexKeypad';

interface CourseFormProps extends FormProps<CourseDetails> {
  course?: CourseDetails;
}

export function CourseForm({ course, ...formProps }: CourseFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues: createCourseFormInput(course),
  });
  const holes = useWatch({ control: form.control, name: 'holes' });
  const { isSubmitted } = useFormState({ control: form.control });
  const [selectedHole, setSelectedHole] = useState(1);
  const isKeyboardVisible = useKeyboardVisible();
  const scrollRef = useRef<ScrollView>(null);
  const firstRowOffset = useRef(0);
  // A blank is not an error until Save is pressed, but a repeat is one at once.
  const errors = findStrokeIndexErrors(holes).filter(
    ({ type }) => isSubmitted || type === 'repeated',
  );

  function updateHole(hole: number, changes: Partial<HoleInput>): HoleInput[] {
    const nextHoles = form
      .getValues('holes')
      .map((row, index) => (index === hole - 1 ? { ...row, ...changes } : row));
    form.setValue('holes', nextHoles, { shouldDirty: true });
    return nextHoles;
  }

  function setPar(hole: number, par: number): void {
    Keyboard.dismiss();
    updateHole(hole, { par });
  }

  function selectHole(hole: number): void {
    Keyboard.dismiss();
    setSelectedHole(hole);
  }

  function setStrokeIndex(strokeIndex: number): void {
    const nextHole = findNextHoleToFill(updateHole(selectedHole, { strokeIndex }), selectedHole);
    selectHole(nextHole);
    // The previous row stays in view, so that the number just entered can be checked.
    const y = firstRowOffset.current + (nextHole - 2) * HOLE_ROW_HEIGHT;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorText message={errors.map(({ message }) => message).join(' ')} />
          <Row style={styles.summary}>
            <AppText
              variant="captionBold"
              color="accent"
              maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            >
              Hole {selectedHole} stroke index
            </AppText>
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
              {describeCoursePar(holes)}
            </AppText>
          </Row>
          {!isKeyboardVisible && <StrokeIndexKeypad holes={holes} onSelect={setStrokeIndex} />}
        </>
      }
      {...formProps}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Course name"
        autoCapitalize="words"
        autoFocus={!course}
      />
      <HoleRowHeadings />
      <View
        onLayout={({ nativeEvent }) => {
          firstRowOffset.current = nativeEvent.layout.y;
        }}
      >
        {holes.map(({ par, strokeIndex }, index) => (
          <HoleRow
            key={index}
            hole={index + 1}
            par={par}
            strokeIndex={strokeIndex}
            isSelected={selectedHole === index + 1}
            isInvalid={errors.some((error) => error.holes.includes(index + 1))}
            onChangePar={setPar}
            onSelect={selectHole}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
