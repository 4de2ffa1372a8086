// What an icon's SVG file is under jest.
export default () => null;
