<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginBottom="12dp"
    android:background="@drawable/card_background"
    android:orientation="vertical"
    android:padding="16dp">

    <TextView
        android:id="@+id/privacy_section_title"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:textColor="@color/app_text"
        android:textSize="17sp" />

    <TextView
        android:id="@+id/privacy_section_body"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="8dp"
        android:lineSpacingMultiplier="1.15"
        android:textColor="@color/app_secondary_text"
        android:textSize="16sp" />
</LinearLayout>
