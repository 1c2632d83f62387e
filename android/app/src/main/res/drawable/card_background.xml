<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/app_card" />
    <stroke android:width="1dp" android:color="@color/app_border" />
    <corners android:radius="20dp" />
</shape>
