export const proScreens = <></>;
