import { Component } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../components/AppButton";
import { ExportRawDataButton } from "./ExportRawDataButton";
import { FailureLayout } from "./FailureLayout";

function UnexpectedErrorScreen({ onReset }) {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="alert-outline"
      title={t("common.unexpectedError.title")}
      message={t("common.unexpectedError.message")}
    >
      <AppButton label={t("common.unexpectedError.reopen")} onPress={onReset} />
      <ExportRawDataButton />
    </FailureLayout>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <UnexpectedErrorScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
