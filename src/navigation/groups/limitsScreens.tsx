export const limitsScreens = <></>;
