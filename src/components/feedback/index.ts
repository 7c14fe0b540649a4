export { askConfirmation, ConfirmDialogHost } from './ConfirmDialog';
export { EmptyState } from './EmptyState';
export { CrashNotice, ErrorBoundary } from './ErrorBoundary';
export { PendingBadge } from './PendingBadge';
export { QueryFallback } from './QueryFallback';
export { SkeletonBlock, SkeletonRows } from './Skeleton';
export { SyncBar } from './SyncBar';
export { ToastHost, useToast } from './Toast';
export { useOnlineAction } from './useOnlineAction';
