export const STACK_OPTIONS = { headerShown: false };

// Not presentation: 'modal', because a native modal would cover sheets and toasts on iOS.
export const FROM_BOTTOM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300 };
