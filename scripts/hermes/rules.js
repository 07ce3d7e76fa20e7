// Props that work in a browser and fail on a phone. Every view that a journey meets is held to these.

const isBox = ({name}) => /TextInput/.test(name);

/** Fabric lifts the children out of any other view, and drops it if it paints nothing. */
const isKeptWhole = ({props}) => props.accessible || props.collapsable === false;

const RULES = {
  'has selectTextOnFocus, which eats a digit on Android': view =>
    isBox(view) && view.props.selectTextOnFocus,

  'is a box that is not left-aligned, so Android will not scroll from it': view =>
    SETUP.platform === 'android' && isBox(view) && /right|center/.test(view.props.textAlign),

  'has aria-live, which only View passes on': ({props}) => props['aria-live'],

  'is flattened away, with what it had to say to a screen reader': view =>
    view.name === 'RCTView' &&
    (view.props.accessibilityLiveRegion || view.props.accessibilityLabel) &&
    !isKeptWhole(view),

  'is drawn with something that is not a number': ({name, props}) =>
    name.startsWith('RNSVG') &&
    /NaN|Infinity|undefined/.test(
      Object.values(props)
        .filter(value => value !== undefined)
        .join(),
    ),
};

export const faultsOf = view =>
  Object.keys(RULES)
    .filter(fault => RULES[fault](view))
    .map(
      fault => `${view.name} ${view.props.testID ?? view.props.accessibilityLabel ?? ''} ${fault}`,
    );
