import { Children, Fragment, isValidElement } from "react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../layout/Card";
import { Divider } from "../layout/Divider";
import { SectionTitle } from "../layout/SectionTitle";

export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View className="gap-1.5">
      {title ? <SectionTitle title={title} /> : null}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
