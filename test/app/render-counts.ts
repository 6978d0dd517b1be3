import { screen } from '@testing-library/react-native';

function findOutputProps(componentName: string) {
  const [component] = screen.UNSAFE_root.findAll(node => node.type?.name === componentName);
  if (!component) throw new Error(`No mounted component is named ${componentName}`);
  return component.children[0].props;
}

/** Returns a function that lists which components have rendered since. A render creates new props for its output. */
export function watchRenders(componentNames: string[]) {
  const initialProps = componentNames.map(findOutputProps);
  return () =>
    componentNames.filter((name, index) => findOutputProps(name) !== initialProps[index]);
}
