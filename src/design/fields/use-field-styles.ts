import { createStyles } from '../theme/create-styles';
import { CONTROL_HEIGHT, radius, spacing } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';

export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.critical, boxShadow: `inset 0 0 0 1px ${colors.critical}` },
  // lineHeight is omitted because it shifts the baseline of a single-line TextInput on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
