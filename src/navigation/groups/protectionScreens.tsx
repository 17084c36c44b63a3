export const protectionScreens = <></>;
