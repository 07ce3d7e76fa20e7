import {useDeferredValue, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {Stack} from '../../component/controls/layout';
import {useSight} from '../../component/controls/Page';
import {useLatest} from '../../component/controls/useLatest';
import {Fields} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {RowList} from '../../component/form/RowList';
import {SectionHeader} from '../../component/form/SectionHeader';
import {SPACE} from '../../component/theme/tokens';
import type {Section} from '../../types/calculator';
import type {Offer} from '../../types/field';
import {END_KEY} from '../../utils/engine/fields';
import {isRowCell} from '../../utils/engine/rows';
import {MORE} from '../../utils/engine/sections';
import {boxNameOf, boxStates, focusOrder, sectionMark} from '../../utils/form/boxStates';
import {sectionText} from '../../utils/form/valueText';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly canTake: (offer: Offer) => boolean;
  /** Save has been refused, so even an unfinished number is marked. */
  readonly isInsisting: boolean;
}

/** About as many boxes as a phone shows under the drawing. */
const FIRST_BOXES = 4;

function OpenSection(props: Props & {section: Section; isWhole: boolean}) {
  const {bench, section, canTake, isInsisting, isWhole} = props;
  const {calculator, sheet, answer, held, reader, actions, configuration, place, goTo} = bench;
  const {rowSet, end} = calculator;
  const {list, need} = section;
  // A configuration has its end above its sections.
  const isAbove = (key: string) => configuration && typeof end === 'object' && key === END_KEY;
  const states = boxStates(
    section.fields.filter(({key}) => !isAbove(key)).slice(0, isWhole ? undefined : FIRST_BOXES),
    {sheet, answer, held, isSaved: configuration !== undefined, canTake},
    reader,
  ).map(state => (isInsisting ? {...state, isUnfinished: false} : state));
  const boxes = states.filter(({field}) => !isRowCell(rowSet, field.key));
  const at = list?.at ?? boxes.length;

  const {request} = place;
  const name = request?.key && boxNameOf(calculator, states, request.key);
  // What is asked for may be a choice or a button, which takes no focus.
  const {toTop} = useSight();
  const body = useRef<View>(null);
  const showBody = useLatest(() => void (!name && toTop(body.current)));
  useEffect(() => request && showBody(), [request, showBody]);
  const isElsewhere = need?.key !== undefined && !section.keys.includes(need.key);
  return (
    <FocusChain order={focusOrder(states)} request={request} requested={name}>
      <Stack ref={body} collapsable={false} style={{gap: SPACE.small, paddingBottom: SPACE.medium}}>
        {need && isElsewhere && (
          <Banner
            testID={`need-${section.id}`}
            action={
              <Button
                kind="bare"
                label="Go there"
                testID="go-to-need"
                onPress={() => goTo(need.key)}
              />
            }
          >
            {need.message}
          </Banner>
        )}
        <Fields states={boxes.slice(0, at)} actions={actions} />
        {rowSet && list && isWhole && (
          <RowList
            set={rowSet}
            section={section.id}
            {...{list, states, actions}}
            values={sheet.values}
          />
        )}
        <Fields states={boxes.slice(at)} actions={actions} />
      </Stack>
    </FocusChain>
  );
}

/** The form: a stack of sections, with one open. */
export function Sections(props: Props) {
  const {sheet, answer, held, reader, actions, place, show} = props.bench;
  const {sections} = sheet;
  const open = sections.find(({id}) => id === place.section) ?? sections[0];
  // A form opens on its top, and what is below that is drawn in the next frame.
  const isWhole = useDeferredValue(true, false);
  const drawn = isWhole ? sections : sections.slice(0, sections.indexOf(open) + 1);
  const onOpen = useLatest((section: string) => {
    show(section);
    actions.dispatch({type: 'open', section});
  });
  const onClear = useLatest((section: string) => {
    // With its choice unset, such a section has nothing to show.
    if (open.opens) show(sections[0].id);
    actions.dispatch({type: 'clear', section});
  });
  return (
    <View>
      {drawn.map(section => (
        <View key={section.id}>
          <SectionHeader
            id={section.id}
            title={section.title}
            testID={section.id === MORE ? MORE : `section-${section.id}`}
            isOpen={section === open}
            onOpen={onOpen}
            onClear={section === sections[0] ? undefined : onClear}
            {...(section !== open && {
              line: sectionText(sheet, section, reader),
              ...sectionMark(sheet, section, held ?? answer, reader),
            })}
          />
          {section === open && <OpenSection {...props} {...{section, isWhole}} />}
        </View>
      ))}
    </View>
  );
}
