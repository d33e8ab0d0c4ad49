export function addStyleSheet(cssText) {
  const style = document.createElement("style");
  style.textContent = cssText;
  document.head.append(style);
}
