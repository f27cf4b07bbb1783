import { useState, type ReactNode } from 'react';
import type { PreviewApp } from '../page/preview-app';

export interface PanelSectionProps {
  app: PreviewApp;
}

interface SectionProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function PanelSection({ title, isInitiallyOpen = false, children }: SectionProps) {
  return (
    <details className="section" aria-label={title} open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="section-body">{children}</div>
    </details>
  );
}

export function PanelNote({ children }: { children: ReactNode }) {
  return <p className="note">{children}</p>;
}

export function PanelButtonRow({ children }: { children: ReactNode }) {
  return <div className="button-row">{children}</div>;
}

interface ButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress(): unknown;
}

export function PanelButton({ label, isDisabled = false, onPress }: ButtonProps) {
  return (
    <button type="button" disabled={isDisabled} onClick={() => onPress()}>
      {label}
    </button>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): unknown;
}

export function PanelSwitch({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

interface SelectProps<Value> extends FieldProps<Value> {
  options: readonly { value: Value; label: string }[];
}

export function PanelSelect<Value extends string>(props: SelectProps<Value>) {
  const { label, value, options, onChange } = props;
  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextInputProps {
  label: string;
  placeholder?: string;
  submitLabel: string;
  onSubmit(text: string): unknown;
}

export function PanelTextInput({ label, placeholder, submitLabel, onSubmit }: TextInputProps) {
  const [text, setText] = useState('');
  return (
    <form
      className="text-field"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <label>
        {label}
        <input
          type="text"
          value={text}
          placeholder={placeholder}
          onChange={(event) => setText(event.target.value)}
        />
      </label>
      <button type="submit">{submitLabel}</button>
    </form>
  );
}
