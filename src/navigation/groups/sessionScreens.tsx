export const sessionScreens = <></>;
