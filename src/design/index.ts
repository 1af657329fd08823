export { Avatar } from './content/avatar';
export { Badge } from './content/badge';
export { Icon, type IconComponent } from './content/icon';
export { IconTile } from './content/icon-tile';
export { Logo } from './content/logo';
export { Text } from './content/text';

export { Button } from './controls/button';
export { ButtonRow } from './controls/button-row';
export { Chip } from './controls/chip';
export { ChipRow } from './controls/chip-row';
export { IconButton } from './controls/icon-button';
export { SegmentedControl } from './controls/segmented-control';
export { TextButton } from './controls/text-button';
export { ToggleRow } from './controls/toggle-row';
export { Touchable } from './controls/touchable';
export { UnderlineTabs } from './controls/underline-tabs';

export { Callout } from './feedback/callout';
export { EmptyState } from './feedback/empty-state';
export { ErrorState } from './feedback/error-state';
export { FormSkeleton } from './feedback/form-skeleton';
export { ListSkeleton } from './feedback/list-skeleton';
export { NoAccessState } from './feedback/no-access-state';
export { OfflineState } from './feedback/offline-state';
export { ProgressBar } from './feedback/progress-bar';
export { Skeleton } from './feedback/skeleton';
export { Spinner } from './feedback/spinner';
export { useAnnouncement } from './feedback/use-announcement';

export { FormTextField } from './fields/form-text-field';
export { PickerField } from './fields/picker-field';
export { SearchField } from './fields/search-field';
export { SelectField } from './fields/select-field';

export { Card } from './layout/card';
export { Inset } from './layout/inset';
export { ListRow } from './layout/list-row';
export { Row } from './layout/row';
export { RowGroup } from './layout/row-group';
export { Stack } from './layout/stack';
export { TwoPane } from './layout/two-pane';
export { useLayout } from './layout/use-layout';

export { NavigationBar } from './navigation/navigation-bar';

export { confirmAction } from './overlays/confirm-action';
export { MenuButton } from './overlays/menu-button';
export { OverlayProvider } from './overlays/overlay-provider';
export { Sheet } from './overlays/sheet';
export { SheetList } from './overlays/sheet-list';
export { showToast } from './overlays/show-toast';
export { useDiscardGuard } from './overlays/use-discard-guard';

export { AnnotatedPhoto, type AnnotatedImage } from './photos/annotated-photo';
export { getBoxStyle, type Box } from './photos/box';
export { FindingBox } from './photos/finding-box';
export { FindingMarker } from './photos/finding-marker';
export { Photo, type PhotoProps, type PhotoSource } from './photos/photo';
export { PhotoViewer } from './photos/photo-viewer';
export { useElementSize } from './layout/use-element-size';
export { ZoomView } from './photos/zoom-view';

export { ActionBar } from './screen/action-bar';
export { navigateBack } from './screen/navigate-back';
export { Screen } from './screen/screen';
export { ScreenList } from './screen/screen-list';
export { ScreenScrollView } from './screen/screen-scroll-view';
export { useContentStyle } from './screen/use-content-style';

export { createStyles } from './theme/create-styles';
export { DarkTheme } from './theme/dark-theme';
export { MIN_TOUCH_SIZE, radius, spacing } from './theme/metrics';
export type { Tone } from './theme/themes';
export { FONT_SOURCES } from './theme/typography';
export { useTheme } from './theme/use-theme';
