/** A collapsible group of controls. */
export const Section = ({ title, description, isOpen = false, children }) => (
  <details open={isOpen}>
    <summary>
      <h2>{title}</h2>
      <span>{description}</span>
    </summary>
    <div className="controls">{children}</div>
  </details>
);
